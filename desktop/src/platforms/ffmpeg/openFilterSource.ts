import { AVERROR_EAGAIN } from 'node-av/constants';
import { FFmpegError, type FilterContext, FilterGraph, Frame } from 'node-av/lib';

import type { FrameSource } from './FfmpegCapture';

/**
 * Opens a chain that starts with a source filter and ends in software frames.
 *
 * While a source is silent, av_buffersink_get_frame asks it again without end, unless a `buffer`
 * filter in the graph reports that it is empty. That would hold a thread, and block closing, for
 * as long as the screen is still. So the graph has an empty `buffer` with a request that is never
 * met. `concat` repeats that request with each request for a screen frame, and the read returns
 * EAGAIN once the source's own wait has ended.
 */
export async function openFilterSource(filterChain: string): Promise<FrameSource> {
  const description = [
    `${filterChain}[screen]`,
    'buffer=video_size=2x2:pix_fmt=gray:time_base=1[empty]',
    '[screen][empty]concat=n=1:v=2[screen_output][empty_output]',
    '[screen_output]buffersink@screen',
    '[empty_output]buffersink@empty',
  ].join(';');

  const graph = new FilterGraph();
  graph.alloc();
  graph.nbThreads = 1;
  try {
    FFmpegError.throwIfError(graph.parse2(description), `Parsing ${filterChain}`);
    FFmpegError.throwIfError(await graph.config(), `Opening ${filterChain}`);
    requestFrame(getFilter(graph, 'buffersink@empty'));
  } catch (error) {
    graph.free();
    throw error;
  }

  const sink = getFilter(graph, 'buffersink@screen');
  return {
    async receiveFrame(frame) {
      const result = await sink.buffersinkGetFrame(frame);
      if (result === AVERROR_EAGAIN) return false;
      FFmpegError.throwIfError(result, `Reading ${filterChain}`);
      return true;
    },
    close: async () => graph.free(),
  };
}

function getFilter(graph: FilterGraph, name: string): FilterContext {
  const filter = graph.getFilter(name);
  if (!filter) throw new Error(`The filter graph has no filter named ${name}`);
  return filter;
}

function requestFrame(sink: FilterContext): void {
  using frame = new Frame();
  frame.alloc();
  sink.buffersinkGetFrameSync(frame);
}
