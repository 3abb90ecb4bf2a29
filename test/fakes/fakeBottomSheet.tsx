import {
  type ComponentType,
  createContext,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  use,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import { ScrollView } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

/** The content of each sheet by its id; `null` while the sheet is dismissed. */
type PortalStore = StoreApi<Record<string, ReactNode>>;

const PortalContext = createContext<PortalStore | null>(null);

function FakePortalHost({ store }: { store: PortalStore }) {
  return Object.entries(useStore(store)).map(([id, node]) => <Fragment key={id}>{node}</Fragment>);
}

/** Like the library, it renders sheets after `children` and outside their contexts. */
function FakeModalProvider({ children }: PropsWithChildren) {
  const [store] = useState<PortalStore>(() => createStore(() => ({})));
  return (
    <PortalContext value={store}>
      {children}
      <FakePortalHost store={store} />
    </PortalContext>
  );
}

interface FakeModalProps extends PropsWithChildren {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  containerComponent: ComponentType<PropsWithChildren>;
}

/** The library needs native layout, and its own mock shows the content of a dismissed sheet. */
function FakeModal({ ref, containerComponent: Container, children }: FakeModalProps) {
  const id = useId();
  const store = use(PortalContext);
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  const content = isPresented ? <Container>{children}</Container> : null;

  useLayoutEffect(() => {
    store?.setState({ [id]: content });
    return () => store?.setState({ [id]: null });
  });

  return store === null ? content : null;
}

export {
  FakeModal as BottomSheetModal,
  FakeModalProvider as BottomSheetModalProvider,
  ScrollView as BottomSheetScrollView,
};
