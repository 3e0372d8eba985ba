import asyncio
import selectors


class VirtualTimeSelector(selectors.DefaultSelector):
    """Advances the clock to the next timer instead of sleeping."""

    time_sec = 1000.0

    def select(self, timeout=None):
        if timeout is None:
            return super().select()
        self.time_sec += timeout
        return super().select(0)


class VirtualTimeLoop(asyncio.SelectorEventLoop):
    def __init__(self):
        self.selector = VirtualTimeSelector()
        super().__init__(self.selector)

    def time(self):
        return self.selector.time_sec
