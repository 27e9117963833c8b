import { signIn } from '../../support/api';
import { startDevServer } from '../../support/devServer';

/** Starts one server for all workers. Scenes therefore only read the demo shop. */
export default async function startSharedServer() {
  const { url, databaseUrl, stop } = await startDevServer();
  process.env.SCENE_API_URL = url;
  process.env.SCENE_DATABASE_URL = databaseUrl;
  process.env.SCENE_OWNER_TOKEN = (await signIn(url, 'owner@dueleaf.example')).token;
  process.env.SCENE_RECORDER_TOKEN = (await signIn(url, 'recorder@dueleaf.example')).token;
  return stop;
}
