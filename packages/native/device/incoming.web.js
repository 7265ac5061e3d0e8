export const onIncoming = ({ openFiles }) => {
  const listening = new AbortController();
  const onFiles = (type, act) =>
    window.addEventListener(
      type,
      (event) => {
        if (!event.dataTransfer.types.includes('Files')) return;
        // The browser would otherwise leave the app to show the file.
        event.preventDefault();
        act?.([...event.dataTransfer.files]);
      },
      { signal: listening.signal },
    );
  onFiles('dragover');
  onFiles('drop', (files) =>
    openFiles(files.map((file) => ({ file, name: file.name }))),
  );
  return () => listening.abort();
};
