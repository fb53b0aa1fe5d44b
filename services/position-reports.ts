const REPORT_EVERY_SEC = 1;
/** Less than this is a decoder settling on a frame, not the viewer watching. */
const STILL_WITHIN_SEC = 0.2;
/** The clock ticks four times a second, so a longer step is a jump and not playback. */
const LONGEST_TICK_SEC = 3;
/** A look at a clip's scene must not replace the viewer's real place. */
const GLIMPSE_SEC = 30;

export interface PositionReports {
  played(positionSec: number): void;
  jumped(positionSec: number): void;
  /** Saves now, but only a position that has moved: an idle player never outranks another device. */
  settle(): void;
}

export interface PositionSink {
  moved(positionSec: number): void;
  flush(): void;
}

/** Turns the video's clock into progress writes. A glimpse writes nothing until 30 s have played. */
export function createPositionReports(sink: PositionSink, isGlimpse = false): PositionReports {
  let clock: { nowSec: number; reportedSec: number } | undefined;
  let unsavedSec = isGlimpse ? GLIMPSE_SEC : 0;

  function reportBeyond(gapSec: number): void {
    if (!clock || unsavedSec > 0 || Math.abs(clock.nowSec - clock.reportedSec) < gapSec) return;
    clock.reportedSec = clock.nowSec;
    sink.moved(clock.nowSec);
  }

  return {
    settle() {
      reportBeyond(STILL_WITHIN_SEC);
      sink.flush();
    },
    played(nowSec) {
      const stepSec = nowSec - (clock?.nowSec ?? nowSec);
      if (stepSec > 0 && stepSec <= LONGEST_TICK_SEC) unsavedSec -= stepSec;
      clock = { nowSec, reportedSec: clock?.reportedSec ?? nowSec };
      reportBeyond(REPORT_EVERY_SEC);
    },
    jumped(nowSec) {
      clock = { nowSec, reportedSec: nowSec };
      if (unsavedSec > 0) return;
      sink.moved(nowSec);
      sink.flush();
    },
  };
}
