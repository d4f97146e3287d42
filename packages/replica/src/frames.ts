import { frame, type Changes, type Frame } from '@textbook/contract';

/** A frame that cannot be read may still mean that something changed. */
export function readFrame(data: unknown): Frame {
  try {
    return frame.parse(JSON.parse(String(data)));
  } catch {
    return { type: 'stale' };
  }
}

/** The records that a frame carries, or `null` if they must be fetched. */
export function changesIn(received: Frame): Changes | null {
  switch (received.type) {
    case 'message.new':
      return { threads: [received.thread], messages: [received.message] };
    case 'post.new':
      return { posts: [received.post] };
    case 'comment.new':
    case 'comment.deleted':
      return { comments: [received.comment] };
    case 'changed':
      return received.changes;
    case 'heartbeat':
    case 'material.shared':
      return {};
    case 'stale':
    case 'ready':
      return null;
  }
}
