"""Speech rendered ahead of time with flite, so that simulated calls need no synthesiser."""
