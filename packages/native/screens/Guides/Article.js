import { StyleSheet, Text, View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { FONTS } from '../../config/theme';
import { BandExample } from './BandExample';
import { SongExcerpt } from './SongExcerpt';

const styles = StyleSheet.create({
  heading: { marginTop: 10 },
  strong: { fontFamily: FONTS.semiBold },
  item: { alignItems: 'flex-start' },
  marker: { minWidth: 16, flexShrink: 0 },
});

const list = (node, children) => (
  <Column key={node.key} role="list" gap={6}>
    {children}
  </Column>
);

const TEXT_RULES = {
  body: (node, children) => (
    <Column key={node.key} gap={14}>
      {children}
    </Column>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: (node, children, [parent]) =>
    parent.type === 'heading2' ? (
      <AppText
        key={node.key}
        role="heading"
        aria-level={2}
        variant="heading"
        style={styles.heading}>
        {children}
      </AppText>
    ) : (
      <AppText key={node.key}>{children}</AppText>
    ),
  text: (node) => node.content,
  strong: (node, children) => (
    <Text key={node.key} style={styles.strong}>
      {children}
    </Text>
  ),
  bullet_list: list,
  ordered_list: list,
  list_item: (node, children, [parent]) => (
    <Row key={node.key} role="listitem" gap={6} style={styles.item}>
      <AppText
        aria-hidden
        variant="strong"
        tone="accentText"
        style={styles.marker}>
        {parent.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
      </AppText>
      <Column fills>{children}</Column>
    </Row>
  ),
};

/** A guide's Markdown, in which an image calls for one of its `examples`. */
export const Article = ({ markdown, examples }) => {
  const image = ({ key, attributes: { src, alt } }) => {
    const Example = examples[src].songId ? SongExcerpt : BandExample;
    return <Example key={key} example={examples[src]} caption={alt} />;
  };
  return <Markdown rules={{ ...TEXT_RULES, image }}>{markdown}</Markdown>;
};
