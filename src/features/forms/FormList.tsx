import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NO_POSITION_ANCHOR } from '@/components/CardList';
import { KeyboardScrollView } from '@/components/KeyboardScrollView';
import { useOverlapScrollHandler } from '@/components/OverlappingBody';
import { SPACING } from '@/theme/spacing';

import { useSnapshot } from './FormContext';
import { FormListContext } from './formListContexts';
import type { FormRow } from './formRows';
import { FormRowView } from './rows/FormRowView';

/** The key prevents recycling, which would carry a focused input's text over to another field. */
function renderRow({ item }: { item: FormRow }): ReactElement {
  return <FormRowView key={item.key} row={item} />;
}

/** The virtualized rows of the form that the enclosing `FormHost` provides. */
export function FormList({ header, onLoad }: { header?: ReactElement; onLoad?: () => void }): ReactElement {
  const binding = use(FormListContext);
  return (
    <FlashList
      ref={binding?.listRef}
      data={useSnapshot(({ rows }) => rows)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      renderScrollComponent={KeyboardScrollView}
      ListHeaderComponent={header}
      onLoad={onLoad}
      onScroll={useOverlapScrollHandler()}
      onViewableItemsChanged={({ viewableItems }) =>
        binding?.setVisibleIndexes(viewableItems.flatMap(({ index }) => index ?? []))
      }
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.page } });
