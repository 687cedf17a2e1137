import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

export function useDocumentTitle(title: string): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) document.title = `${title} · Domain Manager`;
  }, [isFocused, title]);
}
