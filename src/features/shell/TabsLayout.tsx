import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createStylesHook, useTheme } from '@/theme';

import { useUnreadCount } from '../messages/useUnreadCount';

const TABS = [
  { routeName: 'index', name: 'tasks', icon: 'checkbox' },
  { routeName: 'properties', name: 'properties', icon: 'business' },
  { routeName: 'messages', name: 'messages', icon: 'chatbubbles' },
  { routeName: 'time', name: 'time', icon: 'time' },
  { routeName: 'settings', name: 'settings', icon: 'settings' },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  return (
    <View style={styles.page}>
      <Tabs
        screenOptions={{
          headerShown: false,
          sceneStyle: styles.page,
          tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
          tabBarBadgeStyle: styles.badge,
          // The badge has a fixed height. The label sets its own limit.
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
        }}
      >
        {TABS.map(({ routeName, name, icon }) => {
          const title = t(`common.tabs.${name}`);
          const hasUnread = name === 'messages' && unreadCount > 0;
          return (
            <Tabs.Screen
              key={routeName}
              name={routeName}
              options={{
                title,
                tabBarAccessibilityLabel: hasUnread
                  ? t('common.tabs.withUnread', { title, count: unreadCount })
                  : title,
                tabBarBadge: hasUnread ? unreadCount : undefined,
                tabBarIcon: ({ focused }) => (
                  <Icon
                    isFixedSize
                    name={focused ? icon : `${icon}-outline`}
                    size={24}
                    color={focused ? 'primary' : 'secondaryText'}
                  />
                ),
                tabBarLabel: ({ focused }) => (
                  <AppText
                    variant="caption"
                    color={focused ? 'primary' : 'secondaryText'}
                    isCentered
                    maxFontSizeMultiplier={1.1}
                    style={styles.label}
                  >
                    {title}
                  </AppText>
                ),
              }}
            />
          );
        })}
      </Tabs>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadows, spacing, textStyles }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: {
    paddingTop: spacing.xs,
    borderTopWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.bottomBar,
  },
  // Uses the tab's own padding, so that the longest label fits at a width of 320.
  label: { marginHorizontal: -spacing.sm },
  badge: {
    fontFamily: textStyles.label.fontFamily,
    fontSize: 11,
    color: colors.onHue,
    backgroundColor: colors.primary,
  },
}));
