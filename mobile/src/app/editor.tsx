import { useLocalSearchParams } from 'expo-router';
import { usePublicSlot } from '@/features/account/publishing';
import { type EditorParams, EditorScreen } from '@/features/editor/editor-screen';

export default function EditorRoute() {
  const { edit, duplicate, draft } = useLocalSearchParams<EditorParams>();
  const publicSlot = usePublicSlot();
  return <EditorScreen edit={edit} duplicate={duplicate} draft={draft} publicSlot={publicSlot} />;
}
