"""Trains the intent model: `python -m leadline.conversation.interpreter.training`."""
