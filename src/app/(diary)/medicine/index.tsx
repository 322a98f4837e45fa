import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function MedicineRoute(): ReactNode {
  return <Redirect href="/" />;
}
