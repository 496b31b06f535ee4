import { useMutation } from '@tanstack/react-query';
import { useServices } from './use-services';

/** The returned function opens the phone's photo picker. `onPicked` receives a temporary copy's URI. */
export function usePhotoPicker(onPicked: (uri: string) => void): () => void {
  const { filePicker } = useServices();
  const pickMutation = useMutation({
    mutationFn: () => filePicker.pickPhoto(),
    meta: { errorMessage: "Couldn't open that photo – try another" },
  });

  return () =>
    pickMutation.mutate(undefined, {
      onSuccess: (uri) => {
        if (uri !== null) onPicked(uri);
      },
    });
}
