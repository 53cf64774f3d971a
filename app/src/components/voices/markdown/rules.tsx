import { Fragment } from 'react'
import { Text as NativeText, StyleSheet, View } from 'react-native'
import { hasParents, type RenderFunction, type RenderRules } from 'react-native-markdown-display'

import { Text } from '@/components/ui/Text'
import { spacing } from '@/theme'

import { BlockQuote, ListItem, ThematicBreak } from './blocks'
import { InlineLink } from './InlineLink'
import { getBlockTextStyle, getEmphasisStyle, isInHeading } from './textStyles'

/** Inline nodes inherit this element's colour, size and font scale limit. */
const renderTextGroup: RenderFunction = (node, children, parents) => (
  <Text
    key={node.key}
    role={isInHeading(parents) ? 'heading' : undefined}
    selectable
    style={getBlockTextStyle(parents)}
  >
    {children}
  </Text>
)

const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} style={[styles.heading, node.index > 0 && styles.laterHeading]}>
    {children}
  </View>
)

const renderEmphasis: RenderFunction = (node, children, parents) => (
  <NativeText key={node.key} style={getEmphasisStyle([node, ...parents])}>
    {children}
  </NativeText>
)

const renderList: RenderFunction = (node, children) => (
  <View key={node.key} role="list" style={styles.list}>
    {children}
  </View>
)

const renderListItem: RenderFunction = (node, children, [list]) => {
  const number = Number(list?.attributes.start ?? 1) + node.index
  return (
    <ListItem key={node.key} marker={list?.type === 'ordered_list' ? `${number}.` : '•'}>
      {children}
    </ListItem>
  )
}

export const markdownRules: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  blockquote: (node, children) => <BlockQuote key={node.key}>{children}</BlockQuote>,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  hr: (node) => <ThematicBreak key={node.key} />,
  textgroup: renderTextGroup,
  text: (node) => node.content,
  em: renderEmphasis,
  strong: renderEmphasis,
  softbreak: () => ' ',
  // The library splits a paragraph at a hard break, except inside emphasis.
  hardbreak: (_node, _children, parents) => (hasParents(parents, 'textgroup') ? '\n' : null),
  link: (node, children) => (
    <InlineLink key={node.key} url={node.attributes.href}>
      {children}
    </InlineLink>
  ),
  // A link around an image. The library's own rule would open any URL scheme.
  blocklink: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
  image: () => null,
}

const styles = StyleSheet.create({
  body: { gap: 18 },
  heading: { marginBottom: -spacing.sm },
  laterHeading: { marginTop: spacing.lg },
  list: { gap: spacing.md },
})
