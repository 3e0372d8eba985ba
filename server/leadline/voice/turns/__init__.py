"""Turn-taking on a call's audio: who is speaking, when a turn has ended, and what was heard."""
