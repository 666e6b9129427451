import { SECOND_MS } from '@elsesaid/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { dismissToast, type Toast, useToastStore } from '../../store/toastStore';
import { Text } from './Text';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 4 * SECOND_MS;
const ACTION_TOAST_DURATION_MS = 8 * SECOND_MS;

function ToastView({ toast }: { toast: Toast }) {
  const { message, action } = toast;
  useEffect(() => {
    const timer = setTimeout(dismissToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View className="absolute inset-x-5 bottom-3 min-h-12 flex-row items-center gap-4 rounded-2xl bg-heading px-4">
      <Text variant="detail" weight="medium" color="page" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="page"
          className="justify-end"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** Each screen has its own host, so that a toast clears that screen's bars and shows above a native modal. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const isFocused = useIsFocused();
  return toast && isFocused ? <ToastView toast={toast} /> : null;
}
