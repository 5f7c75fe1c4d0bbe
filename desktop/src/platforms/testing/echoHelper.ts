import { serveRequests } from '../HelperProcess';
import { PlatformError } from '../platform';
import { writeFileSync } from 'node:fs';

let markerPath;

serveRequests(
  (request) => {
    if (request.exit) process.exit(1);
    if (request.problem) throw new PlatformError(request.problem, 'refused');
    markerPath ??= request.markerPath;
    return request;
  },
  () => markerPath && writeFileSync(markerPath, ''),
);
