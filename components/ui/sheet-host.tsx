import { createContext, use, useEffect, useReducer, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { layoutStyles } from './layout-styles';

const ChangeSheetCountContext = createContext<((change: 1 | -1) => void) | null>(null);

/** Draws sheets over `children`, and hides `children` from screen readers meanwhile, which Paper's Modal does not. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, changeSheetCount] = useReducer((count: number, change: 1 | -1) => count + change, 0);
  return (
    <ChangeSheetCountContext value={changeSheetCount}>
      <Portal.Host>
        <View aria-hidden={sheetCount > 0} collapsable={false} style={layoutStyles.fill}>
          {children}
        </View>
      </Portal.Host>
    </ChangeSheetCountContext>
  );
}

/** Tells the SheetHost that a sheet is open for as long as the calling component is mounted. */
export function useRegisterSheet(): void {
  const changeSheetCount = use(ChangeSheetCountContext);
  useEffect(() => {
    changeSheetCount?.(1);
    return () => changeSheetCount?.(-1);
  }, [changeSheetCount]);
}
