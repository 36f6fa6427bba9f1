import { Lexer, type MarkedToken, type Token } from 'marked';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BulletItem } from '../../components/packs/BulletItem';
import { AppText } from '../../ui/AppText';
import { fontFamilies, space } from '../../ui/tokens';

/** Renders the Markdown subset that packs use as native text. */
export function MarkdownBody({ markdown }: { markdown: string }): ReactElement {
  const tokens = useMemo(() => Lexer.lex(markdown), [markdown]);
  return <View style={styles.body}>{renderTokens(tokens)}</View>;
}

function renderTokens(tokens: readonly Token[]): ReactNode[] {
  // Without lexer extensions every token is one of marked's own.
  return (tokens as MarkedToken[]).map(renderToken);
}

function renderToken(token: MarkedToken, index: number): ReactNode {
  switch (token.type) {
    case 'heading':
      return (
        <AppText key={index} role="heading" variant="heading" style={styles.heading}>
          {renderTokens(token.tokens)}
        </AppText>
      );
    case 'paragraph':
      return <AppText key={index}>{renderTokens(token.tokens)}</AppText>;
    case 'list':
      return (
        <View key={index} style={styles.list}>
          {token.items.map((item, itemIndex) => (
            <BulletItem key={item.raw} ordinal={token.ordered ? itemIndex + 1 : undefined}>
              {renderTokens(item.tokens)}
            </BulletItem>
          ))}
        </View>
      );
    case 'strong':
      return (
        <AppText key={index} style={styles.strong}>
          {renderTokens(token.tokens)}
        </AppText>
      );
    case 'text':
      return token.tokens ? renderTokens(token.tokens) : token.text;
    case 'space':
      return null;
    default:
      throw new Error(`Unsupported Markdown token: type=${token.type}`);
  }
}

const styles = StyleSheet.create({
  body: { gap: space.md },
  heading: { marginTop: space.md, marginBottom: -space.xs },
  list: { gap: space.sm },
  strong: { fontFamily: fontFamilies.semibold },
});
