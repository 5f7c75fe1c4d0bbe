import { z } from 'zod';

export const RECEIVER_REPORT_INTERVAL_MS = 50;

/** The tablet's feedback on one stream. The companion derives backpressure and bitrate from it. */
export const receiverReportSchema = z.object({
  type: z.literal('receiverReport'),
  ssrc: z.uint32(),
  /** The highest authenticated frameIndex; null until there is one. */
  receivedFrameIndex: z.uint32().nullable(),
  /** Null until a frame decodes. */
  decodedFrameIndex: z.uint32().nullable(),
  /** End-to-end delay of the frame at receivedFrameIndex. */
  delayMs: z.number().min(0),
  /** From the arrival of that frame to this report. It is subtracted from the round trip. */
  holdMs: z.number().min(0),
  /** The round trip of the tablet's pings, which are too small to depend on the link's rate. */
  pingRoundTripMs: z.number().min(0),
  /** All bytes of the stream so far, including incomplete frames and duplicates. */
  receivedByteCount: z.int().min(0),
  /** When the last of those bytes arrived, on the tablet's clock. Only differences are used. */
  arrivalTimeMs: z.number(),
});

export type ReceiverReport = z.infer<typeof receiverReportSchema>;
