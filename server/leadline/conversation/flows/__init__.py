"""The parts of a conversation. Each function adds to the Reply that it is given."""
