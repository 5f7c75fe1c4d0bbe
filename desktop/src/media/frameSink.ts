export interface EncodedFrame {
  /** One Annex B access unit. A keyframe includes its parameter sets. */
  data: Uint8Array;
  /** On the clock of `performance.now()`. */
  captureTimeMs: number;
  isKeyframe: boolean;
  /** The screen has not changed since the previous frame. */
  isUnchanged: boolean;
}

/** Where the video pipeline sends its frames, and what the link allows. */
export interface FrameSink {
  sendFrame(frame: EncodedFrame): void;
  /** In bits per second. The pipeline reads it before each frame. */
  getTargetBitrate(): number;
  /** While true, the pipeline skips frames before encoding them. */
  isCongested(): boolean;
  /** `onDrain` is called when `isCongested` turns false. */
  setDrainListener(onDrain: () => void): void;
}
