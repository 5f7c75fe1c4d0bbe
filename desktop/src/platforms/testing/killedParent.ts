import { HelperProcess } from '../HelperProcess';

const helper = new HelperProcess(new URL('./echoHelper.ts', import.meta.url));
await helper.sendRequest({ markerPath: process.argv[2] });
process.kill(process.pid, 'SIGKILL');
