import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function DoseRoute(): ReactNode {
  return <Redirect href="/" />;
}
