// Entry point of the child process that `RenderProcess` starts.
import { renderMetatile } from './renderMetatile';
import type { RenderReply, RenderRequest } from './RenderProcess';

function sendReply(reply: RenderReply): void {
  if (process.connected) process.send?.(reply);
}

process.on('message', ({ requestId, dataDirectory, metatile }: RenderRequest) => {
  renderMetatile(dataDirectory, metatile).then(
    (zipBytes) => sendReply({ requestId, zipBytes }),
    (error: Error) => sendReply({ requestId, errorMessage: error.message }),
  );
});
