import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { NewTemplateFields } from '../components/editor/useTemplateForm';
import type { HomeTab } from '../components/home/homeTabs';
import type { Scope } from '../domain/records';

export type AppRoutes = {
  Home: { tab: HomeTab } | undefined;
  Onboarding: undefined;
  Template: { templateId: string };
  NewTemplate: NewTemplateFields;
  Generator: { scope: Scope };
  Settings: undefined;
  KeyboardSetup: undefined;
  Acknowledgements: undefined;
};

export type RouteProps<Name extends keyof AppRoutes> = NativeStackScreenProps<
  AppRoutes,
  Name
>;
