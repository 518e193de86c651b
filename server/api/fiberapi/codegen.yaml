package: fiberapi
output: server.gen.go
generate:
  fiber-server: true
  strict-server: true
additional-imports:
  - package: offramp/server/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [CSV, MFA, SMS, TOTP]
  prefer-skip-optional-pointer-on-container-types: true
  # The upgrade needs the Fiber context, so httpapi registers this route itself.
  exclude-operation-ids: [openWebSocket]
