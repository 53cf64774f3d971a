import type { ReactElement, ReactNode } from 'react'

import { IconButton } from '@/components/ui/IconButton'
import { LinkRow } from '@/components/ui/LinkRow'
import { ListGroup } from '@/components/ui/ListGroup'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useOpenLink } from '@/lib/links/useOpenLink'
import type { VoicesPiece } from '@/lib/voices/types'

import { ArticleCard } from './ArticleCard'
import { MarkdownBody } from './markdown/MarkdownBody'
import { NextPiece } from './NextPiece'
import { PieceHeader } from './PieceHeader'
import { ProgressScrollView } from './ProgressScrollView'

type Props = { piece: VoicesPiece; notice: ReactNode }

export function PieceReader({ piece, notice }: Props): ReactElement {
  const openLink = useOpenLink('inAppBrowser')
  const { openOriginal, disclaimer } = strings.voices.reader
  return (
    <Screen hasGlow>
      <NavigationHeader>
        <IconButton
          icon="open-outline"
          label={openOriginal}
          onPress={() => openLink(piece.sourceUrl)}
        />
      </NavigationHeader>
      <ProgressScrollView>
        <PieceHeader piece={piece} />
        <ArticleCard role="article">
          <MarkdownBody markdown={piece.body} />
        </ArticleCard>
        <ListGroup>
          <LinkRow
            url={piece.sourceUrl}
            target="inAppBrowser"
            icon="link-outline"
            title={openOriginal}
            subtitle={`${piece.sourcePerson}, ${piece.sourceOutlet}`}
          />
        </ListGroup>
        {notice}
        <Text variant="caption" color="textSecondary">
          {disclaimer(piece.sourcePerson)}
        </Text>
        <NextPiece piece={piece} />
      </ProgressScrollView>
    </Screen>
  )
}
