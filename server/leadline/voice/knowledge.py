"""Loads knowledge indexes beside a gateway's calls, since a large one takes seconds to build."""

import asyncio
import logging
from uuid import UUID

from leadline.conversation.retrieval import KnowledgeIndex
from leadline.knowledge.selectors import load_knowledge_index
from leadline.voice.database import Database
from leadline.voice.dialogue import PendingKnowledge

logger = logging.getLogger(__name__)


class KnowledgeLoader:
    """Simultaneous calls of one agent share a load, so they occupy one database thread."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._loads: dict[UUID, PendingKnowledge] = {}

    def start_load(self, agent_id: UUID) -> PendingKnowledge:
        if agent_id not in self._loads:
            self._loads[agent_id] = asyncio.create_task(self._load_index(agent_id))
        return self._loads[agent_id]

    async def _load_index(self, agent_id: UUID) -> KnowledgeIndex | None:
        try:
            return await self._database.run_once(load_knowledge_index, agent_id)
        except Exception:
            logger.exception("The knowledge index of agent %s was not loaded", agent_id)
            return None
        finally:
            del self._loads[agent_id]
