package: httpapi
output: server.gen.go
generate:
  chi-server: true
  strict-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  exclude-tags: [sockets]
additional-imports:
  - package: hostdeck/server/protocol
    alias: .
compatibility:
  always-prefix-enum-values: true
