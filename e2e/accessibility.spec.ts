import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support';
import { TOURS } from './support/tour';

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, tour] of Object.entries(TOURS)) {
  test(`no screen of ${name} has a serious axe finding`, async ({ app, backstage, page }) => {
    test.slow();
    const findings = [];
    async function look(screen) {
      const { passes, violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(passes.map(({ id }) => id)).toContain('color-contrast');
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical')
          findings.push(...nodes.map(({ html }) => `${screen}: ${id}: ${html}`));
      }
    }
    await tour({ app, backstage, language: 'en', look });
    expect(findings).toEqual([]);
  });
}
