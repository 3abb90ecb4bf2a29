import { Fragment, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

interface FakeModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
}

/** The library needs native layout, and its own mock shows the content of a dismissed sheet. */
function FakeBottomSheetModal({ ref, children }: FakeModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}

export {
  FakeBottomSheetModal as BottomSheetModal,
  Fragment as BottomSheetModalProvider,
  ScrollView as BottomSheetScrollView,
};
