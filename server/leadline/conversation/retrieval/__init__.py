"""Answers questions from knowledge files, or declines."""

from .index import KnowledgeAnswer, KnowledgeIndex
from .passages import Passage, split_passages
from .terms import extract_terms

__all__ = ["KnowledgeAnswer", "KnowledgeIndex", "Passage", "extract_terms", "split_passages"]
