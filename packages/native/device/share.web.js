import { cache } from './files';

export const shareFile = async ({ name, text }) => {
  await cache.write('shared/latest', text);
  const link = document.createElement('a');
  link.href = await cache.uriOf('shared/latest');
  link.download = name;
  link.click();
};
