import { runCommand } from '../../../runCommand';
import { listOpenReports } from '../moderation';

await runCommand(async (context) => {
  console.log(JSON.stringify(await listOpenReports(context), null, 2));
});
