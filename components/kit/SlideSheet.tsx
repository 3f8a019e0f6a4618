import { createContext, use, useLayoutEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { SheetBody, type SheetProps } from './SheetBody';
import { TapShield } from './Tap';

/** The question that lies over a sheet, if any. */
type Overlay = StoreApi<{ question: SheetProps | null }>;

const OverlayContext = createContext<Overlay | null>(null);

function OverlaidQuestion({ overlay }: { overlay: Overlay }) {
  const { question } = useStore(overlay);
  return (
    question && (
      <View role="dialog" aria-modal aria-label={question.title} style={StyleSheet.absoluteFill}>
        <SheetBody {...question} />
      </View>
    )
  );
}

/** A bottom sheet, open for as long as it is rendered. To open one over it, render that inside it. */
export function SlideSheet(props: SheetProps) {
  const [overlay] = useState((): Overlay => createStore(() => ({ question: null })));
  const isCovered = useStore(overlay, ({ question }) => question !== null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={() => (overlay.getState().question ?? props).onClose()}>
      <View aria-hidden={isCovered} className="flex-1">
        <OverlayContext value={overlay}>
          <SheetBody {...props} />
        </OverlayContext>
      </View>
      <OverlaidQuestion overlay={overlay} />
      <TapShield />
    </Modal>
  );
}

/**
 * A sheet with no text field, whose answer may close the sheet beneath it too. It shares that one's
 * Modal, because on iOS two that close together can leave a layer that swallows every touch.
 */
export function QuestionSheet(props: SheetProps) {
  const overlay = use(OverlayContext);
  useLayoutEffect(() => overlay?.setState({ question: props }));
  useLayoutEffect(() => () => overlay?.setState({ question: null }), [overlay]);
  return overlay ? null : <SlideSheet {...props} />;
}
