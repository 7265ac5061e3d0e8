import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { documents } from '../../device/files';

export const useIsFileMissing = ({ source, fileUri }) => {
  const [lostFile, setLostFile] = useState(null);
  useFocusEffect(
    useCallback(() => {
      if (fileUri)
        documents.uriOf(fileUri).then((uri) => uri || setLostFile(fileUri));
    }, [fileUri]),
  );
  return fileUri ? fileUri === lostFile : source === 'file';
};
