import { startDevCommand } from '../automation/dev-command';

export default async function startPreview(project) {
  const { previewUrl, stopCommand } = await startDevCommand();
  project.provide('previewUrl', previewUrl);
  return stopCommand;
}
