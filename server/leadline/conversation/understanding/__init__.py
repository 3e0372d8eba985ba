"""Interprets an utterance in the context of the conversation."""
