import io

import av
import numpy as np

from dev.clips.recording import TimedLine, render_recording
from tests.factories.calls import create_recorded_call
from tests.support import create_client


def measure_level(audio, *, start_sec):
    """Return the peak amplitude of the second that a player hears after seeking to `start_sec`."""
    with av.open(io.BytesIO(audio)) as container:
        container.seek(start_sec * av.time_base)
        frames = container.decode(audio=0)
        return max(
            np.abs(frame.to_ndarray()).max() for frame in frames if frame.time < start_sec + 1
        )


def test_transcript_line_at_42_seconds_is_heard_there(manager, anonymous_client):
    lines = [
        TimedLine(1, "agent", "Do you own your home?"),
        TimedLine(42, "customer", "Yes, please."),
    ]
    call = create_recorded_call(manager.organisation, render_recording(lines))

    detail = create_client(manager).get(f"/calls/{call.id}").json()
    audio = anonymous_client.get(detail["audioUrl"]).getvalue()

    assert [line["atSec"] for line in detail["lines"]] == [1, 42]
    assert measure_level(audio, start_sec=42) > 0.1
    assert measure_level(audio, start_sec=40) < 0.01
