import { Children, Fragment, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme'

import { Card } from './Card'
import { Divider } from './Divider'
import { Text } from './Text'

type Props = { title?: string; children: ReactNode }

/** A card of rows, with a divider between direct children. */
export function ListGroup({ title, children }: Props): ReactElement {
  return (
    <View>
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  title: { marginVertical: spacing.sm, marginLeft: spacing.xs },
  card: { paddingVertical: spacing.xs },
})
