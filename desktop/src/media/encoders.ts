import type { EncoderCandidate } from './encoderCandidates';
import type { EncoderSettings } from './encoderSettings';
import { allocatePicture, getPlanes } from './ffmpeg';
import { VideoEncoder } from './VideoEncoder';

export { type EncoderCandidate, listEncoderCandidates } from './encoderCandidates';

/** Above the minimum size of every hardware encoder. */
const PROBE_SETTINGS: EncoderSettings = {
  size: { width: 640, height: 480 },
  fps: 60,
  bitrate: 2_000_000,
};
/** Lets an encoder that outputs late finish the previous frame. */
const PROBE_FRAME_INTERVAL_MS = 20;
const GREY_LEVEL = 128;

/** Opens `candidate` and encodes until it outputs a frame. Rejects with the reason if it cannot. */
export async function probeEncoder(candidate: EncoderCandidate): Promise<void> {
  const encoder = await VideoEncoder.open(candidate, PROBE_SETTINGS);
  const picture = allocatePicture(PROBE_SETTINGS.size, candidate.pixelFormat);
  for (const plane of getPlanes(picture)) plane.fill(GREY_LEVEL);
  try {
    const frameInfo = { captureTimeMs: 0, isKeyframe: false, isUnchanged: false };
    // VideoEncoder rejects once it has taken too many frames without output.
    while ((await encoder.encodeFrame(picture, frameInfo)).length === 0) {
      await new Promise((resolve) => setTimeout(resolve, PROBE_FRAME_INTERVAL_MS));
    }
  } finally {
    encoder.close();
    picture.free();
  }
}

/** Returns the candidates that work on this computer, in the given order. */
export async function probeEncoders(candidates: EncoderCandidate[]): Promise<EncoderCandidate[]> {
  const workingCandidates: EncoderCandidate[] = [];
  // One at a time: a GPU allows few concurrent encoding sessions.
  for (const candidate of candidates) {
    await probeEncoder(candidate).then(
      () => workingCandidates.push(candidate),
      () => undefined,
    );
  }
  return workingCandidates;
}
