import { File } from 'expo-file-system';

/** The picker's copy of a file, which is ours to delete. */
export const openPicked = ({ uri }) => new File(uri);
