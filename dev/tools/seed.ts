// Runs the catalogue seed command against the emulator of `npm run dev`, unless --project names a real project.
import { getPorts, PROJECT_ID } from '../environment';
import { getEmulatorVariables } from './admin';
import { getDevPortOffset, isPortFree } from './prerequisites';
import { runProcess, runTool, ToolError } from './processes';

runTool(async () => {
  const args = ['catalogue/cli.ts', 'seed', ...process.argv.slice(2)];
  if (args.some((argument) => argument.startsWith('--project'))) return runProcess('tsx', args);

  const ports = getPorts(getDevPortOffset());
  if (await isPortFree(ports.firestore)) {
    throw new ToolError(
      `No Firestore emulator on port ${ports.firestore}. Start "npm run dev" first, or pass --project PROJECT_ID.`,
    );
  }
  return runProcess('tsx', [...args, '--project', PROJECT_ID], { env: getEmulatorVariables(ports) });
});
