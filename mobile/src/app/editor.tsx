import { useLocalSearchParams } from 'expo-router';
import { type EditorParams, EditorScreen } from '@/features/editor/editor-screen';

export default function EditorRoute() {
  const { edit, duplicate, draft } = useLocalSearchParams<EditorParams>();
  return <EditorScreen edit={edit} duplicate={duplicate} draft={draft} />;
}
