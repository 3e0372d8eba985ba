const SPEAKERS = ['agent', 'customer', 'rep'];

/** Returns lines and markers in spoken order. Of two with one `position`, the later is kept. */
export function mergeEntries(entries) {
  const entriesByPosition = new Map(entries.map((entry) => [entry.position, entry]));
  return [...entriesByPosition.values()].sort(
    (first, second) => first.atSec - second.atSec || first.position - second.position,
  );
}

/** Returns `lines`, each with the `endSec` at which the next starts. A line lasts at least 1 s. */
export function addEndTimes(lines, durationSec) {
  return lines.map((line, index) => ({
    ...line,
    endSec: Math.max(lines[index + 1]?.atSec ?? durationSec, line.atSec + 1),
  }));
}

/**
 * Returns `[{ speaker, segments: [{ startSec, endSec }] }]` for the speakers of `timedLines`, the
 * result of `addEndTimes`. Consecutive lines of one speaker form one segment.
 */
export function buildSpeakerLanes(timedLines) {
  const segments = [];
  for (const { speaker, atSec, endSec } of timedLines) {
    if (segments.at(-1)?.speaker === speaker) {
      segments.at(-1).endSec = endSec;
    } else {
      segments.push({ speaker, startSec: atSec, endSec });
    }
  }
  return SPEAKERS.map((speaker) => ({
    speaker,
    segments: segments
      .filter((segment) => segment.speaker === speaker)
      .map(({ startSec, endSec }) => ({ startSec, endSec })),
  })).filter((lane) => lane.segments.length > 0);
}

/** Returns the index of the last line that starts by `sec`; 0 before the first line. */
export function findLineIndex(lines, sec) {
  return Math.max(
    0,
    lines.findLastIndex((line) => line.atSec <= sec),
  );
}

/** Returns `[{ peak, speaker }]`: each of `peaks` with whoever speaks at the middle of its span. */
export function buildWaveformBars(peaks, lines, durationSec) {
  return peaks.map((peak, index) => {
    const middleSec = ((index + 0.5) / peaks.length) * durationSec;
    return { peak, speaker: lines[findLineIndex(lines, middleSec)]?.speaker ?? 'agent' };
  });
}

/** Returns what the customer last said before the latest transfer began, if anything. */
export function findTransferQuote({ lines, markers }) {
  const marker = markers.findLast(({ type }) => type === 'transfer_requested');
  const isBeforeTransfer = (line) => marker && line.atSec <= marker.atSec;
  return lines.findLast((line) => line.speaker === 'customer' && isBeforeTransfer(line))?.text;
}
