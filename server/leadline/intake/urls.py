from django.urls import path

from leadline.intake import views

urlpatterns = [path("intake/<uuid:org_id>", views.IntakeView.as_view())]
