import { AppText } from './AppText';
import { Column } from './Layout';

export const GroupTitle = (props) => (
  <AppText
    role="heading"
    aria-level={2}
    variant="capitals"
    tone="note"
    {...props}
  />
);

/** Content under a title in grey capitals. */
export const Group = ({ title, children }) => (
  <Column gap={8} style={{ marginTop: 6 }}>
    <GroupTitle>{title}</GroupTitle>
    {children}
  </Column>
);
