import { z } from 'zod';

export const RECEIVER_REPORT_INTERVAL_MS = 50;

/** Bounded, so that sums and differences of these values stay finite. */
const millisecondsSchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER);

/** The tablet's feedback on one stream. The companion derives backpressure and bitrate from it. */
export const receiverReportSchema = z.object({
  type: z.literal('receiverReport'),
  ssrc: z.uint32(),
  /** The highest authenticated frameIndex; null until there is one. */
  receivedFrameIndex: z.uint32().nullable(),
  /** Null until a frame decodes. */
  decodedFrameIndex: z.uint32().nullable(),
  /** End-to-end delay of the frame at receivedFrameIndex. */
  delayMs: millisecondsSchema,
  /** The round trip of the tablet's pings, which are too small to depend on the link's rate. */
  pingRoundTripMs: millisecondsSchema,
  /** All bytes of the stream so far, including incomplete frames and duplicates. */
  receivedByteCount: z.int().min(0),
  /** When the last of those bytes arrived. This and the next two are on the tablet's clock. */
  lastByteTimeMs: millisecondsSchema,
  /** When the frame at receivedFrameIndex was complete. */
  frameTimeMs: millisecondsSchema,
  /** When the tablet wrote this report. */
  reportTimeMs: millisecondsSchema,
});

export type ReceiverReport = z.infer<typeof receiverReportSchema>;
