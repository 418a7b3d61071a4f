import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { GUTTER, spacing } from '../../../theme/tokens';
import { PageControls } from './PageControls';
import { Poster } from './Poster';
import { PosterFrame } from './PosterFrame';
import { splitIntoPages } from './splitIntoPages';
import { usePosterExport } from './usePosterExport';

/** The pages of an event's poster, with the actions that export all of them. */
export function PosterPreview({ event, rows }) {
  const pages = useMemo(() => splitIntoPages(rows), [rows]);
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);
  const {
    posterRef,
    capturedPageIndex,
    pendingAction,
    isPermissionDenied,
    saveImages,
    shareImages,
  } = usePosterExport(event, pages.length);

  const pageIndex = capturedPageIndex ?? selectedPageIndex;
  const hasSeveralPages = pages.length > 1;

  function getButtonProps(action, label) {
    const isLoading = pendingAction === action;
    return {
      label: isLoading && hasSeveralPages ? `${pageIndex + 1} of ${pages.length}` : label,
      isLoading,
      isDisabled: pendingAction !== null && !isLoading,
    };
  }

  return (
    <>
      {isPermissionDenied && (
        <Banner
          icon="image-off-outline"
          message={`Photo access is off. You can still share the ${hasSeveralPages ? 'images' : 'image'}.`}
          actionLabel={pendingAction === null ? 'Share instead' : undefined}
          onActionPress={shareImages}
          style={styles.banner}
        />
      )}
      {hasSeveralPages && (
        <PageControls
          pages={pages}
          pageIndex={pageIndex}
          isDisabled={pendingAction !== null}
          onChange={setSelectedPageIndex}
        />
      )}
      <ScreenScrollView tabIndex={0}>
        <PosterFrame>
          <Poster ref={posterRef} event={event} pages={pages} pageIndex={pageIndex} />
        </PosterFrame>
      </ScreenScrollView>
      <ActionBar>
        <Button
          {...getButtonProps('share', hasSeveralPages ? 'Share all' : 'Share')}
          icon="share-variant-outline"
          variant="secondary"
          flex={2}
          onPress={shareImages}
        />
        <Button
          {...getButtonProps('save', hasSeveralPages ? 'Save all to photos' : 'Save to photos')}
          icon="tray-arrow-down"
          flex={3}
          onPress={saveImages}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
});
