export * from './frame';
export * from './FrameEncryptor';
export * from './FrameReassembler';
export * from './nack';
export * from './receiverReport';
export * from './rtp';
