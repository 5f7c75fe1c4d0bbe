import { z } from 'zod';

export const RECEIVER_REPORT_INTERVAL_MS = 50;

/** The tablet's feedback on one stream. The companion derives its backpressure from it. */
export const receiverReportSchema = z.object({
  type: z.literal('receiverReport'),
  ssrc: z.uint32(),
  /** The highest frameIndex that arrived whole. */
  receivedFrameIndex: z.uint32(),
  /** Null until a frame decodes. */
  decodedFrameIndex: z.uint32().nullable(),
  /** The share of RTP packets since the previous report that needed repair. */
  lossFraction: z.number().min(0).max(1),
  /** End-to-end delay of the frame at receivedFrameIndex. */
  delayMs: z.number().min(0),
});

export type ReceiverReport = z.infer<typeof receiverReportSchema>;
