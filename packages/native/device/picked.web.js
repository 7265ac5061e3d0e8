export const openPicked = ({ uri, file }) => ({
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
  close: () => URL.revokeObjectURL(uri),
});
