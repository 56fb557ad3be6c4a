import { Redirect, useLocalSearchParams } from 'expo-router';

import { ProjectsScreen } from '@/components/jobBook/ProjectsScreen';

export default function ClientProjectsScreen() {
  const { name } = useLocalSearchParams<{ name?: string }>();
  if (!name) return <Redirect href="/job-book" />;
  return <ProjectsScreen title={name} presentation="stack" clientName={name} />;
}
