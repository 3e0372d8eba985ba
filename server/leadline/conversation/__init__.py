"""The conversation engine: plain Python without Django or I/O."""
