// Go templates for `kubectl get -o go-template`. The full JSON of 1,000 pods is over 10 MB, so each
// prints one item as JSON with only the fields that clusterResources.ts reads, in the API's shape.

/** Prints a value as a JSON string, or null if it is missing, empty, zero or false. */
const SCALAR = `{{define "scalar"}}{{if .}}{{printf "%q" (print .)}}{{else}}null{{end}}{{end}}`;

const GPU_RESOURCES = `{{define "gpuResources"}}{ {{with .}}
  "nvidia.com/gpu": {{template "scalar" index . "nvidia.com/gpu"}},
  "amd.com/gpu": {{template "scalar" index . "amd.com/gpu"}},
  "gpu.intel.com/i915": {{template "scalar" index . "gpu.intel.com/i915"}}
{{end}} }{{end}}`;

const CONTAINER_STATUSES = `{{define "containerStatuses"}}[{{range $index, $_ := .}}{{if $index}},{{end}}{
  "ready": {{template "scalar" .ready}},
  "restartCount": {{template "scalar" .restartCount}},
  "state": {
    {{with .state.waiting}}"waiting": {"reason": {{template "scalar" .reason}} }
    {{else}}{{with .state.terminated}}"terminated": {
      "reason": {{template "scalar" .reason}},
      "exitCode": {{template "scalar" .exitCode}}
    }{{end}}{{end}}
  }
}{{end}}]{{end}}`;

export const NODE_TEMPLATE = `{
  "metadata": {
    "name": {{template "scalar" .metadata.name}},
    "labels": { {{with .metadata.labels}}
      "nvidia.com/gpu.product": {{template "scalar" index . "nvidia.com/gpu.product"}},
      "amd.com/gpu.product-name": {{template "scalar" index . "amd.com/gpu.product-name"}}
    {{end}} }
  },
  "spec": {"unschedulable": {{template "scalar" .spec.unschedulable}} },
  "status": {
    "allocatable": {{template "gpuResources" .status.allocatable}},
    "conditions": [{{range $index, $_ := .status.conditions}}{{if $index}},{{end}}{
      "type": {{template "scalar" .type}},
      "status": {{template "scalar" .status}}
    }{{end}}]
  }
}`;

export const DEPLOYMENT_TEMPLATE = `{
  "metadata": {
    "name": {{template "scalar" .metadata.name}},
    "namespace": {{template "scalar" .metadata.namespace}}
  },
  "spec": {"replicas": {{template "scalar" .spec.replicas}} },
  "status": {"readyReplicas": {{template "scalar" .status.readyReplicas}} }
}`;

export const POD_TEMPLATE = `{
  "metadata": {
    "name": {{template "scalar" .metadata.name}},
    "namespace": {{template "scalar" .metadata.namespace}},
    "deletionTimestamp": {{template "scalar" .metadata.deletionTimestamp}}
  },
  "spec": {
    "nodeName": {{template "scalar" .spec.nodeName}},
    "containers": [{{range $index, $_ := .spec.containers}}{{if $index}},{{end}}{
      "resources": {"limits": {{template "gpuResources" .resources.limits}} }
    }{{end}}]
  },
  "status": {
    "phase": {{template "scalar" .status.phase}},
    "reason": {{template "scalar" .status.reason}},
    "conditions": [{{range $index, $_ := .status.conditions}}{{if $index}},{{end}}{ {{if .reason}}
      "reason": {{template "scalar" .reason}},
      "message": {{template "scalar" .message}}
    {{end}} }{{end}}],
    "initContainerStatuses": {{template "containerStatuses" .status.initContainerStatuses}},
    "containerStatuses": {{template "containerStatuses" .status.containerStatuses}}
  }
}`;

/** The template for a list of items. Indentation would repeat in every item. */
export function createListTemplate(itemTemplate: string): string {
  const list = `{"items": [{{range $index, $_ := .items}}{{if $index}},{{end}}${itemTemplate}{{end}}]}`;
  return (SCALAR + GPU_RESOURCES + CONTAINER_STATUSES + list).replace(/\n */g, ' ');
}
