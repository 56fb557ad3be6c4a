import { ProjectsScreen } from '@/components/jobBook/ProjectsScreen';

export default function JobBookScreen() {
  return <ProjectsScreen title="Job Book" presentation="tab" />;
}
