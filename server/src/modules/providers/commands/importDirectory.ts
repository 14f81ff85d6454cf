import { runCommand } from '../../../runCommand';
import { importDirectory } from '../import/importDirectory';

await runCommand(async (context) => {
  try {
    await importDirectory(context, console.log);
    console.log('The import is complete.');
  } catch (error) {
    console.error('The import failed, and the directory is unchanged.');
    throw error;
  }
});
