import { useMemo, type ComponentType, type ReactElement } from 'react';

import { resolveProjectReference, type ProjectReference } from '@/domain/catalog';
import type { ProjectDocument } from '@/domain/project';
import { useCatalog, useProjectStore } from '@/store/context';
import { findDocument } from '@/store/projectStore';

export type ProjectProps = { document: ProjectDocument; reference: ProjectReference };

/** Passes the route's project to `Component`, which unmounts when that project is deleted. */
export function withProject<Props extends { route: { params: { projectId: string } } }>(
  Component: ComponentType<Props & ProjectProps>,
): ComponentType<Props> {
  return function ProjectRoute(props: Props): ReactElement | null {
    const { projectId } = props.route.params;
    const catalog = useCatalog();
    const document = useProjectStore((state) => findDocument(state, projectId));
    const reference = useMemo(
      () => document && resolveProjectReference(catalog, document.project),
      [catalog, document],
    );

    if (document === undefined || reference === undefined) return null;
    return <Component key={projectId} {...props} document={document} reference={reference} />;
  };
}
